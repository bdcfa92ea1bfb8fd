<style>body { font: 12px/1.4 sans-serif }</style>
<h2>Discharge Summary</h2>
<table>
<tr><td><var class="name">NAKAMURA, ELLIS J</var></td><td><var class="other">004418273</var></td><td><var class="date">02/17/1948</var></td><td>Male</td></tr>
<tr><td>Attending</td><td><var class="name">Priyamvada Rao</var></td><td>Service</td><td>Cardiology</td></tr>
</table>
<p>Hospital Course. Mr. <var class="name">Nakamura</var> was admitted with Wolff Parkinson White syndrome. A Swan Ganz catheter was placed by <var class="name">Kowalski</var> without complication. Coumadin was changed to Xarelto. Daughter <var class="name">Emi</var> attended teaching, and <var class="name">Joyce Bell</var> of Social Work arranged home oxygen.</p>
<table>
<tr><td>Medication</td><td>Instructions</td></tr>
<tr><td>Entresto</td><td>Twice daily</td></tr>
<tr><td>Farxiga</td><td>Every morning</td></tr>
<tr><td>Lasix</td><td>With breakfast</td></tr>
</table>
<p>Disposition. He will stay with <var class="name">Emi</var> at <var class="address">2245 Kapiolani Terrace, Honolulu, HI 96826</var>, telephone <var class="phone">(808) 555-0155</var>.</p>
