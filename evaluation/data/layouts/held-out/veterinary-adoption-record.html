<style>body { font: 13px/1.3 serif } td { border: 1px solid } small { font-size: 9px }</style>
<h2>Shelter Adoption Record</h2>
<table>
<tr><td><small>Adopter</small><var class="name">Henrike Vandermolen</var></td><td><small>Person number</small><var class="other">P0441872</var></td><td><small>Home</small><var class="address">38 Tamarack Loop, Eugene, OR 97402</var></td></tr>
<tr><td><small>Shelter name</small><var class="other">Dumpling</var></td><td><small>Breed</small>Siamese Mix</td><td><small>Microchip</small><var class="other">982 000 411 873 260</var></td></tr>
<tr><td><small>New name</small><var class="other">Hazel</var></td><td><small>Coat</small>Seal Point</td><td><small>Rabies tag</small><var class="other">88-1204</var></td></tr>
</table>
<p><var class="other">Dumpling</var> came in as a stray and was fostered by <var class="name">Carlos Quill</var>. Dewormed with Strongid. Leukemia test was negative. Litter habits are good. The adoption fee of $95.00 is paid.</p>
