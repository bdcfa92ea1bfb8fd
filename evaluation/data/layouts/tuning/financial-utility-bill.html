<style>body { font: 13px/1.3 sans-serif }</style>
<h2><cite>Prairie Light and Power</cite></h2>
<table>
<tr><td>Service for<br><var class="name">QUENTIN ABUBAKAR</var><br><var class="address">118 N WILLOW GLN TRLR 4</var><br><var class="address">HAYS KS 67601</var></td><td>Your account<br><var class="account">3309 4471 02</var><br>Meter <var class="other">K8820417</var></td><td>Please pay<br>$214.66</td></tr>
</table>
<table>
<tr><td>Customer Charge</td><td>14.50</td></tr>
<tr><td>Energy Delivery</td><td>131.08</td></tr>
<tr><td>Winter Storm Recovery</td><td>9.12</td></tr>
<tr><td>Franchise Fee</td><td>6.40</td></tr>
</table>
<p>Budget Billing is available. A third party notice is also mailed to <var class="name">Hadiza Abubakar</var>. We will text outage alerts to <var class="phone">7855550133</var>. Technician <var class="name">Wade</var> replaced the meter in April.</p>
