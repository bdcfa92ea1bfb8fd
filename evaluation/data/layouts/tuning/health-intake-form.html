<style>body { font: 13px/1.3 sans-serif } td { border: 1px solid } small { font-size: 9px }</style>
<h2>New Patient Registration</h2>
<table>
<tr><td><small>Last</small><var class="name">Rivers</var></td><td><small>First</small><var class="name">Autumn</var></td><td><small>Goes by</small><var class="name">Addie</var></td><td><small>Birthdate</small><var class="date">11-02-1994</var></td></tr>
<tr><td><small>Mailing</small><var class="address">606 Tara Mews Suite 2</var></td><td><small>Town</small><var class="address">North Kellyberg</var></td><td><small>Postal code</small><var class="address">05401</var></td><td><small>Cell</small><var class="phone">802.555.0139</var></td></tr>
<tr><td><small>Primary insurance</small><cite>Cigna</cite></td><td><small>Subscriber</small><var class="name">Mateus Rivers</var></td><td><small>ID</small><var class="account">U48820173</var></td><td><small>Group</small><var class="account">3340918</var></td></tr>
<tr><td><small>In an emergency notify</small><var class="name">Dot Kowalczyk</var></td><td><small>Relationship</small>Aunt</td><td><small>Pharmacy</small><cite>Kinney Drugs</cite></td><td><small>Allergies</small>Sulfa, Latex</td></tr>
</table>
<p>Who may we thank for referring you? <var class="name">Giancarlo Bassi</var></p>
<p>Current medicines: Zyrtec, Wellbutrin, Yaz. Past surgery: Nissen fundoplication. Family history: Hodgkin lymphoma (Father).</p>
