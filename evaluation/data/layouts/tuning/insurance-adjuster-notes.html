<style>body { font: 13px/1.5 monospace }</style>
<h3>FIELD NOTES AND RESERVE WORKSHEET</h3>
<table>
<tr><td>File <var class="account">AU-77-310482</var></td><td>Written on <var class="account">PAX 5520 1187</var></td><td>Loss <var class="date">6/2/25</var></td></tr>
</table>
<p>Met <var class="name">Delphine Arceneaux</var> at her home. Her <cite>Subaru Crosstrek</cite>, <var class="other">JF2GTAEC5K8204417</var>, <cite>Louisiana</cite> <var class="other">482 KTD</var>, was hit while parked outside <var class="address">1515 Bayou Teche Dr</var>. The other driver gave his name as <var class="name">Rusty Pike</var> and showed license <var class="other">009417736</var>. Neighbor <var class="name">Huy Tran</var> has doorbell video. Deputy <var class="name">Broussard</var> logged the crash as <var class="other">S25-06-0219</var>.</p>
<p>Lien is with the credit union, note <var class="account">6610472-01</var>. <var class="name">Pike</var> admits fault. Left Quarter Panel and Tail Lamp need replacing.</p>
<table>
<tr><td>Repair Reserve</td><td>4,850.00</td></tr>
<tr><td>Rental Reserve</td><td>620.00</td></tr>
</table>

