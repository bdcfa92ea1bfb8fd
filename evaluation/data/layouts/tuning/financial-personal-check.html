<style>body { font: 14px/1.4 serif }</style>
<table>
<tr><td><var class="name">Leopold</var> <cite>and</cite> <var class="name">Anya Brandt</var><br><var class="address">4102 Sycamore Bend</var><br><var class="address">Fort Wayne, IN 46807</var></td><td><cite>1184</cite><br><cite>June 3, 2025</cite></td></tr>
<tr><td>Pay to the order of <var class="name">Esperanza Villalobos</var></td><td>$1,275.00</td></tr>
<tr><td>One thousand two hundred seventy five</td><td>Dollars</td></tr>
<tr><td>For: piano lessons, <var class="name">Greta</var></td><td><var class="name">Anya Brandt</var></td></tr>
<tr><td><var class="account">074900657</var> <var class="account">5530918274</var></td><td></td></tr>
</table>
<p>Endorse here. Do not write, stamp or sign below this line. Security Features include Microprint and Chemical Protection.</p>
