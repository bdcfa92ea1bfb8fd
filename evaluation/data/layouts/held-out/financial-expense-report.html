<style>body { font: 12px/1.3 sans-serif } td { border: 1px solid } small { font-size: 9px }</style>
<h2>Travel Expense Voucher</h2>
<table>
<tr><td><small>Traveler</small><var class="name">Bartosz Wielgosz</var></td><td><small>Badge</small><var class="other">E204418</var></td><td><small>Cost center</small>Field Sales</td><td><small>Approver</small><var class="name">Nell Hart</var></td></tr>
</table>
<table>
<tr><td>Airfare</td><td>Economy round trip</td><td>412.20</td></tr>
<tr><td>Dinner</td><td>With <var class="name">Akosua Mensah</var> and <var class="name">Rolf Dahl</var></td><td>138.75</td></tr>
<tr><td>Mileage</td><td>From <var class="address">52 Orchard Knoll</var> to the airport</td><td>31.40</td></tr>
<tr><td>Lodging</td><td>Two nights</td><td>356.00</td></tr>
</table>
<p>Reimburse to checking <var class="account">4418 0027 93</var>. Receipts are attached. <var class="name">Bartosz</var> lost the taxi slip, and <var class="name">Hart</var> waived it.</p>
