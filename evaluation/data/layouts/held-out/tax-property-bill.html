<style>body { font: 13px/1.3 sans-serif }</style>
<h2>Secured Property Tax Bill</h2>
<table>
<tr><td>Assessed Owner</td><td>Parcel</td><td>Situs</td></tr>
<tr><td><var class="name">NAKASHIMA GLEN T</var></td><td><var class="other">214-090-033-000</var></td><td><var class="address">775 LUPINE CT</var></td></tr>
<tr><td><var class="name">NAKASHIMA IRIS</var></td><td></td><td><var class="address">DAVIS CA 95616</var></td></tr>
</table>
<table>
<tr><td>General Levy</td><td>4,120.00</td></tr>
<tr><td>School Bond</td><td>388.14</td></tr>
<tr><td>Mosquito Abatement</td><td>21.50</td></tr>
<tr><td>Homeowner Exemption</td><td>70.00</td></tr>
</table>
<p>A copy went to your lender under loan <var class="account">0098814472</var>. Penalties attach after the delinquent date. Make checks payable to <var class="name">Rosalind Achterhof</var>, Tax Collector.</p>
