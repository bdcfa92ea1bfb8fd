<style>body { font: 14px/1.45 serif }</style>
<h3><cite>Tidewater Home Lending</cite> Payoff Quote</h3>
<p><var class="name">Lucian</var> <cite>and</cite> <var class="name">Odette Marchetti</var><br><var class="address">55 Cormorant Reach, Unit 3B</var><br><var class="address">Mystic, Connecticut 06355</var></p>
<table>
<tr><td>Mortgage reference</td><td><var class="account">0419-772-6038</var></td></tr>
<tr><td>Secured property</td><td><var class="address">212 Pequot Trail, Pawcatuck, CT 06379</var></td></tr>
<tr><td>Unpaid Principal</td><td>$184,220.16</td></tr>
<tr><td>Per Diem Interest</td><td>$27.76</td></tr>
<tr><td>Release Recording Fee</td><td>$60.00</td></tr>
</table>
<p>Dear Mr. and Mrs. <var class="name">Marchetti</var>,</p><p>Your closing attorney, <var class="name">Bettina Szabo</var>, asked us for this quote. Funds must arrive by wire at routing <var class="account">211170318</var>, crediting <var class="account">7740021985</var>. Any Escrow Surplus will be mailed to <var class="name">Odette</var> at the address above. The taxpayer number on file ends in <var class="ssn">5528</var>.</p><p>Cordially,</p><p><var class="name">Hollis Greene</var><br>Payoff Department<br>Direct line <var class="phone">860-555-0175</var></p>
