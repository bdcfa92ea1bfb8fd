<style>body { font: 13px/1.4 sans-serif }</style>
<h2>Treatment Estimate</h2>
<table>
<tr><td>Prepared for</td><td>Animal</td><td>Description</td><td>Chart</td></tr>
<tr><td><var class="name">Ferdinand Achebe</var></td><td><var class="other">Pickle</var></td><td>Miniature Dachshund</td><td><var class="other">P-77412</var></td></tr>
</table>
<table>
<tr><td>Preanesthetic Panel</td><td>112.00</td></tr>
<tr><td>Hemilaminectomy</td><td>4,300.00</td></tr>
<tr><td>Fentanyl Patch</td><td>68.00</td></tr>
<tr><td>Overnight Nursing</td><td>240.00</td></tr>
</table>
<p><var class="other">Pickle</var> cannot feel his left hind foot, so Dr. <var class="name">Sandoval</var> advises surgery today. Prognosis is fair. Crate rest lasts six weeks, away from <var class="other">Ranger</var> and the stairs. Methocarbamol goes home under <var class="other">RX-204417</var>. <var class="name">Imani</var> at the desk will take the deposit, or call <var class="phone">(512) 555-0146</var>.</p>
