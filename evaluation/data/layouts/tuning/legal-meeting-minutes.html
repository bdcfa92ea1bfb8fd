<style>body { font: 13px/1.4 sans-serif }</style>
<h2>Minutes of the Board of Directors</h2>
<p>Present: <var class="name">Adaeze Nwosu</var> (Chair), <var class="name">Bill Rich</var>, <var class="name">Sunniva Aas</var>, <var class="name">T. J. Okada</var>. Absent: <var class="name">Lourdes Pacheco</var>.</p>
<p><var class="name">Rich</var> moved to approve the Reserve Study, <var class="name">Aas</var> seconded, and the motion carried. <var class="name">Sunniva</var> will obtain three roofing bids. Treasurer's Report: the operating account (<var class="account">7700418236</var>) holds $48,120.77.</p>
<table>
<tr><td>Unit Owner</td><td>Property</td><td>Arrears</td><td>Action</td></tr>
<tr><td><var class="name">Whitlock, Gene</var></td><td><var class="address">14 Sorrel Court</var></td><td>2,140.00</td><td>Lien Filed</td></tr>
<tr><td><var class="name">Zhou, Meilin</var></td><td><var class="address">22 Sorrel Court</var></td><td>610.00</td><td>Payment Plan</td></tr>
<tr><td><var class="name">Park, Joy</var></td><td><var class="address">9 Tansy Walk</var></td><td>305.00</td><td>First Notice</td></tr>
</table>
<p>New Business. A complaint from <var class="name">Ezekiel Marsh</var> about parking was referred to counsel. Respectfully submitted by <var class="name">Okada</var>, Secretary.</p>
