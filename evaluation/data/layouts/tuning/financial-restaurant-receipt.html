<style>body { font: 14px/1.3 monospace }</style>
<p><cite>BLUE HERON GRILL</cite></p>
<table>
<tr><td>Server: <var class="name">Marisol T</var></td><td>Table 14</td></tr>
<tr><td>Cobb Salad</td><td>16.00</td></tr>
<tr><td>Reuben Sandwich</td><td>17.50</td></tr>
<tr><td>Arnold Palmer</td><td>4.25</td></tr>
<tr><td>Chicken Alfredo</td><td>21.00</td></tr>
<tr><td>Subtotal</td><td>58.75</td></tr>
<tr><td>Tip</td><td>12.00</td></tr>
<tr><td>VISA <var class="account">************8830</var></td><td>70.75</td></tr>
</table>
<p><var class="name">OKAFOR/BENEDICT</var><br>Loyalty <var class="account">6620419</var><br>Receipt sent to <var class="email">ben.okafor@example.net</var><br>Customer Copy</p>
