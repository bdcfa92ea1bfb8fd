<style>body { font: 12px/1.3 sans-serif }</style>
<h2>2025 Form 1099-INT Interest Income</h2>
<table>
<tr><td>PAYER'S name and address<br><cite>Copper Basin Credit Union</cite><br><cite>10 Main Street, Butte, MT 59701</cite></td><td>RECIPIENT'S name and address<br><var class="name">ILSE K VANTERPOOL TTEE</var><br><var class="address">3318 GOLD RUN</var><br><var class="address">ANACONDA MT 59711</var></td></tr>
<tr><td>PAYER'S TIN <var class="other">81-0227416</var></td><td>RECIPIENT'S TIN <var class="ssn">***-**-5512</var></td></tr>
<tr><td>OMB No. 1545-0112</td><td>Account number <var class="account">00418-S09</var></td></tr>
</table>
<table>
<tr><td>1 Interest income</td><td>1,842.16</td></tr>
<tr><td>2 Early withdrawal penalty</td><td>35.00</td></tr>
<tr><td>4 Federal income tax withheld</td><td>442.12</td></tr>
<tr><td>8 Tax-exempt interest</td><td>0.00</td></tr>
</table>
<p>This is important tax information and is being furnished to the IRS. If you are required to file a return, a negligence penalty or other sanction may be imposed on you if this income is taxable.</p>
