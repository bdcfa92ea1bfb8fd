<style>body { font: 13px/1.4 sans-serif }</style>
<h2><cite>Larkmoor Securities</cite> Quarterly Investment Report</h2>
<table>
<tr><td><var class="name">PHILIPPA J OSTROWSKI</var> &amp;<br><var class="name">DARNELL OSTROWSKI</var> <cite>JT TEN</cite><br><var class="address">7731 HERON POINT CIR</var><br><var class="address">FORT MYERS FL 33908-4410</var></td><td>Your Wealth Consultant<br><var class="name">Anselm Achebe</var><br><var class="phone">239.555.0161</var></td><td>Portfolio <var class="account">X47-220918</var><br>Linked bank ···<var class="account">4471</var></td></tr>
</table>
<h3>Positions</h3>
<table>
<tr><th>Holding</th><th>Symbol</th><th>Quantity</th><th>Cost Basis</th><th>Market Value</th></tr>
<tr><td><cite>Abbott Laboratories</cite></td><td><cite>ABT</cite></td><td>120</td><td>11,204.40</td><td>13,690.80</td></tr>
<tr><td>Treasury Inflation Protected Fund</td><td><cite>TIPX</cite></td><td>900</td><td>17,550.00</td><td>16,983.00</td></tr>
<tr><td>Cash Sweep</td><td></td><td></td><td></td><td>4,118.52</td></tr>
</table>
<h3>Activity</h3>
<table>
<tr><th>Settled</th><th>Type</th><th>Details</th><th>Net</th></tr>
<tr><td><cite>03/04</cite></td><td>Journal</td><td>Gift of shares to <var class="name">Marguerite Oyelaran</var></td><td>2,500.00</td></tr>
<tr><td><cite>03/11</cite></td><td>Withdrawal</td><td>Sent to external account <var class="account">55019283746</var></td><td>1,200.00</td></tr>
<tr><td><cite>03/28</cite></td><td>Dividend</td><td>Qualified, reinvested</td><td>66.00</td></tr>
</table>
<p>Transfer on death instructions name <var class="name">Tobiah Ostrowski</var> and <var class="name">Wren Ostrowski</var> in equal parts. Your trusted contact, <var class="name">Ines Carvalho</var>, may be reached on <var class="phone">(941) 555-0108</var>. Margin Interest accrues daily at the Base Rate.</p>
