<style>body { font: 14px/1.45 serif }</style>
<h2><cite>Fox Run Animal Care</cite> Going Home</h2>
<table>
<tr><td><small>Companion</small><var class="other">Marzipan</var></td><td><small>Kind</small>Feline, Norwegian Forest Cat</td><td><small>Family</small><var class="name">Ingeborg Castellanos</var></td><td><small>File</small><var class="other">22817-B</var></td></tr>
</table>
<p><var class="other">Marzipan</var> had two teeth removed today and woke up smoothly. While she was asleep we placed a chip, <var class="other">900 215 004 417 826</var>, and updated her rabies vaccine (tag <var class="other">25-0931</var>). Keep her away from <var class="other">Tugboat</var> tonight, since he plays roughly.</p>
<table>
<tr><th>Medicine</th><th>Label</th><th>How to give</th><th>Price</th></tr>
<tr><td>Buprenorphine</td><td><var class="other">R-440917</var></td><td>Inside the cheek</td><td>34.00</td></tr>
<tr><td>Onsior</td><td><var class="other">R-440918</var></td><td>Once daily with food</td><td>28.50</td></tr>
</table>
<p>Tissue went to the laboratory as <var class="other">NY25-771204</var>. <var class="name">Keoni</var> will phone you at <var class="phone">(607) 555-0184</var> with results. Offer <var class="other">Marzipan</var> soft food such as Fancy Feast for a week.</p><p><var class="name">Temperance Oduya</var>, <cite>DVM</cite>, state license <var class="other">011842</var>, <cite>DEA</cite> <var class="other">FO4417203</var></p>
