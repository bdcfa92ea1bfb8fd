<style>body { font: 13px/1.3 serif } td { border: 1px solid } small { font-size: 9px }</style>
<h2>Certificate of Rabies Vaccination</h2>
<table>
<tr><td><small>Owner</small><var class="name">Marguerite Oyelaran</var></td><td><small>Telephone</small><var class="phone">(919) 555-0108</var></td><td><small>Tag</small><var class="other">4417</var></td></tr>
<tr><td><small>Animal</small><var class="other">Biscotti</var></td><td><small>Species</small>Feline</td><td><small>Breed</small>Maine Coon</td></tr>
<tr><td><small>Color</small>Brown Tabby</td><td><small>Sex</small>Spayed</td><td><small>Chip</small><var class="other">956000014482031</var></td></tr>
<tr><td><small>Product</small>Purevax</td><td><small>Maker</small><cite>Boehringer</cite></td><td><small>Duration</small>Three Years</td></tr>
<tr><td><small>Given by</small><var class="name">Ansel Kirkbride</var>, DVM</td><td><small>License</small><var class="other">NC-7741</var></td><td><small>County license</small><var class="other">25-00918</var></td></tr>
</table>
<p><var class="other">Biscotti</var> tolerated the injection well. Housemates <var class="other">Pepper</var> and <var class="other">Sir Reginald</var> are due in spring. Watch for swelling, and keep <var class="other">Biscotti</var> indoors tonight. Revolution was applied.</p>
