<style>body { font: 13px/2 serif }</style>
<h4>IN THE CIRCUIT COURT OF <cite>COOK COUNTY, ILLINOIS</cite></h4>
<table>
<tr><td><var class="name">MARISELA ORTEGA</var>, as next friend of <var class="name">J. ORTEGA</var>,<br>Plaintiff,<br>v.<br><var class="name">REDLINE FREIGHT LLC</var> and <var class="name">DALE STRAND</var>,<br>Defendants.</td><td>No. <var class="other">2025-L-004471</var><br>Jury Demand</td></tr>
</table>
<p>1. At all relevant times Plaintiff resided at <var class="address">5521 South Kedzie Avenue, Chicago, Illinois 60629</var>. 2. <var class="name">Strand</var> drove a tractor for <var class="name">Redline Freight</var> under commercial license <var class="other">S365-1608-2214</var>. 3. Dispatcher <var class="name">Kim Young</var> knew that <var class="name">Strand</var> had exceeded the Hours of Service Rules. 4. The child was treated by <var class="name">Farrokh Daruwalla</var>, a pediatric surgeon, at a cost of $88,412.00.</p>
<p>Count One: Negligence. Count Two: Respondeat Superior. Wherefore Plaintiff demands judgment.</p>
