<style>body { font: 13px/1.4 monospace }</style>
<h2><cite>The Larkin Hotel</cite></h2>
<table>
<tr><td><var class="name">Ingeborg Halvorsen</var><br><var class="address">915 Cody Flats</var><br><var class="address">Duluth MN 55802</var></td><td>Room 412<br>Arrive <cite>05/02/25</cite><br>Honors <var class="account">883104276</var></td></tr>
</table>
<table>
<tr><td>Guest Room</td><td>189.00</td></tr>
<tr><td>Occupancy Tax</td><td>24.57</td></tr>
<tr><td>Lobby Bar</td><td>41.25</td></tr>
<tr><td>Valet Parking, plate <var class="other">KLM 4410</var></td><td>35.00</td></tr>
<tr><td>Caesar Salad</td><td>14.00</td></tr>
<tr><td>Eggs Benedict</td><td>17.50</td></tr>
<tr><td>Amex <var class="account">XXXXXXXXXXX1007</var></td><td>321.32</td></tr>
</table>
<p>Additional guest <var class="name">Per Halvorsen</var>. Checked out by <var class="name">DEVONTE</var>. We hope you enjoyed your stay.</p>
