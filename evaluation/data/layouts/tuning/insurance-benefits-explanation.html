<style>body { font: 13px/1.4 sans-serif }</style>
<h2><cite>Cardinal Plains Health</cite> Your Claim at a Glance</h2>
<table>
<tr><td><var class="name">Gwendolyn Achterhof</var><br><var class="address">3302 Sorghum Bend</var><br><var class="address">Salina, KS 67401</var></td><td>Identification: <var class="account">CPH884120377</var><br>Employer group: <var class="account">70418</var><br>Care given to: <var class="name">Micah Achterhof</var></td></tr>
</table>
<p>We processed claim <var class="account">2025118E04471</var> from <var class="name">Ravindra Kulkarni</var>, whose provider number is <var class="other">1740392856</var>. The surgery was cleared in advance under <var class="other">UM-5520931</var>. Medicare, billed as <var class="account">4TE7-QK2-HN58</var>, pays second.</p>
<table>
<tr><th>Service</th><th>Billed</th><th>Plan Discount</th><th>You Owe</th></tr>
<tr><td>Knee Arthroscopy</td><td>8,420.00</td><td>3,115.40</td><td>530.46</td></tr>
<tr><td>Anesthesia</td><td>1,260.00</td><td>402.00</td><td>85.80</td></tr>
</table>
<p>Our records tie this injury to a fall on <var class="date">January 14, 2025</var> at <var class="address">Ninth and Crawford</var>. If another party is liable, tell <var class="name">Tamsin Rourke</var> in Subrogation at <var class="phone">785-555-0119</var>.</p>
