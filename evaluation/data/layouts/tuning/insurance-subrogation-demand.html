<style>body { font: 12px/1.4 sans-serif }</style>
<h2>Notice of Subrogation</h2>
<table>
<tr><td>Our insured</td><td><var class="name">Bartholomew Nkemelu</var></td><td>Your insured</td><td><var class="name">Sage Whitaker</var></td></tr>
<tr><td>Our number</td><td><var class="account">0418-77-2093</var></td><td>Your policy</td><td><var class="account">PA 9920174</var></td></tr>
</table>
<p>On <var class="date">January 22, 2025</var> your driver ran the light at <var class="address">Fulton Street and Ninth Avenue</var> in a Dodge Durango tagged <var class="other">8TRK204</var> and hit our Toyota Sienna, <var class="other">5TDKZ3DC4LS044817</var>. Passenger <var class="name">Ifeoma</var> was taken to hospital. Trooper <var class="name">Lindgren</var> cited <var class="name">Whitaker</var> (see <var class="other">SP-25-004418</var>), and bystander <var class="name">Omar Haddad</var> confirms the account.</p>
<table>
<tr><td>Collision Payment</td><td>9,418.22</td></tr>
<tr><td>Loss of Use</td><td>840.00</td></tr>
<tr><td>Less Salvage</td><td>1,200.00</td></tr>
</table>
