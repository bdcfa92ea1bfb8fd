<style>body { font: 14px/1.3 sans-serif }</style>
<p><cite>Corner Drug</cite></p>
<table>
<tr><td>RX# <var class="other">6604418-02</var></td><td>Filled <cite>09/12/25</cite></td></tr>
<tr><td><var class="name">DELACROIX, HONORE</var><br><var class="address">19 PINE KNOT TRL, BEND, OR 97701</var></td><td>Born <var class="date">7/4/66</var></td></tr>
</table>
<p>TAKE ONE CAPSULE BY MOUTH EVERY EVENING<br>TAMSULOSIN HCL<br>Generic for FLOMAX</p>
<table>
<tr><td>Prescriber <var class="name">A. WHITEFEATHER</var></td><td>Pharmacist <var class="name">Minh Dao</var></td><td>You Pay 12.40</td></tr>
</table>
<p>May Cause Dizziness. Swallow Whole. Picked up by <var class="name">Colette Delacroix</var>.</p>
