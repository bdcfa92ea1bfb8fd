<style>body { font: 12px/1.4 sans-serif }</style>
<h2><cite>Season Harbor</cite> Platinum Rewards</h2>
<table>
<tr><td><var class="name">ODALYS M FERREIRA</var><br><var class="address">7719 Wanda Crossing Apt. 08</var><br><var class="address">Lake Dustinside, NM 87110</var></td><td>Account ending <var class="account">4471</var><br>Closing date <cite>03/18/2025</cite><br>Credit line $12,000.00</td></tr>
<tr><td>Previous Balance</td><td>Payments</td><td>Purchases</td><td>New Balance</td></tr>
<tr><td>$1,204.18</td><td>$1,204.18</td><td>$2,388.60</td><td>$2,388.60</td></tr>
</table>
<h4>Charges by <var class="name">Tomasz Ferreira</var>, card <var class="account">9902</var></h4>
<table>
<tr><td><cite>02/21</cite></td><td><cite>WHOLE FOODS MKT</cite></td><td>Groceries</td><td>184.22</td></tr>
<tr><td><cite>02/23</cite></td><td>Airline ticket, passenger <var class="name">FERREIRA/INES</var></td><td>Travel</td><td>612.40</td></tr>
<tr><td><cite>02/27</cite></td><td>PayPal <var class="name">Garth Okonjo</var></td><td>Services</td><td>90.00</td></tr>
<tr><td><cite>03/02</cite></td><td>Annual Membership Fee</td><td>Fees</td><td>95.00</td></tr>
<tr><td><cite>03/09</cite></td><td>Balance transfer from <var class="account">5412 7533 9018 2246</var></td><td>Transfers</td><td>1,406.98</td></tr>
</table>
<p>Late Payment Warning: If we do not receive your minimum payment by the date listed above, you may have to pay a late fee and your rate may rise to the Penalty Rate. Autopay will draw on checking <var class="account">003 771 9046</var>.</p>
