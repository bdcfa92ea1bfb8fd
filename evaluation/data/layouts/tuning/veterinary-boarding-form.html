<style>body { font: 13px/1.3 sans-serif } td { border: 1px solid } small { font-size: 9px }</style>
<h2>Boarding Admission</h2>
<table>
<tr><td><small>Guest</small><var class="other">Waffles</var></td><td><small>Breed</small>Bernese Mountain Dog</td><td><small>Family</small><var class="name">Thornquist</var></td><td><small>Client</small><var class="other">20418</var></td></tr>
<tr><td><small>Second guest</small><var class="other">Miso</var></td><td><small>Breed</small>Russian Blue</td><td><small>Reach us at</small><var class="phone">503-555-0126</var></td><td><small>Chip</small><var class="other">985 141 002 773 904</var></td></tr>
</table>
<p><var class="other">Waffles</var> eats Royal Canin twice a day and takes Galliprant with dinner. <var class="other">Miso</var> hides when nervous, so give Gabapentin before handling. Do not kennel next to <var class="other">Bruno</var>. Only <var class="name">Kirsten Thornquist</var> or the dog walker, <var class="name">Javi Montes</var>, may collect them. Bath and Nail Trim on the last day cost $48.00.</p>
