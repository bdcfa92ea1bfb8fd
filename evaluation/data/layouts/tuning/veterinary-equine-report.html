<style>body { font: 14px/1.4 serif }</style>
<h2>Prepurchase Examination</h2>
<p>At the request of <var class="name">Philomena Strauss</var> I examined <var class="other">Copper Canyon</var>, a Quarter Horse gelding known in the barn as <var class="other">Penny</var>, registered as <var class="other">5881204</var>. The seller, <var class="name">Boyd Ketchum</var>, presented him at <var class="address">9100 County Road 12, Elbert, CO 80106</var>.</p>
<p><var class="other">Penny</var> trotted sound. Coggins test was negative (laboratory number <var class="other">CS25-04418</var>). Radiographs show mild Navicular change. He was sedated with Dormosedan. Farrier <var class="name">Eli Yoder</var> reports no hoof trouble.</p>
<table>
<tr><td>Examination</td><td>450.00</td></tr>
<tr><td>Radiographs</td><td>620.00</td></tr>
</table>
<p><var class="name">Renata Szabo</var>, DVM, state license <var class="other">VET.0009417</var></p>
