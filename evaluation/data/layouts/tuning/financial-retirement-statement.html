<style>body { font: 12px/1.4 sans-serif }</style>
<h2>Quarterly Retirement Savings Statement</h2>
<table>
<tr><td>Participant</td><td>Plan Account</td><td>Hired</td><td>Vested</td></tr>
<tr><td><var class="name">Nkechi Underwood</var></td><td><var class="account">094-118-7723</var></td><td><cite>2014</cite></td><td>Fully</td></tr>
</table>
<table>
<tr><td>Investment</td><td>Units</td><td>Closing Value</td></tr>
<tr><td>Stable Value Fund</td><td>410.22</td><td>14,902.10</td></tr>
<tr><td>Large Cap Growth</td><td>188.40</td><td>52,377.81</td></tr>
<tr><td>Emerging Markets</td><td>96.05</td><td>4,118.36</td></tr>
</table>
<p>Your beneficiaries on file are <var class="name">Sterling Underwood</var> at sixty percent and <var class="name">Amara Ibekwe</var> at forty. A court order assigns part of the balance to <var class="name">Russell Crane</var>, the Alternate Payee. Statements go to <var class="address">581 Vargas Isle, East Monicaview, OH 44106</var> and <var class="email">nkechi.u@example.com</var>. Ask <var class="name">Dmitri</var> on <var class="phone">216-555-0190</var> about Catch Up Contributions.</p>
