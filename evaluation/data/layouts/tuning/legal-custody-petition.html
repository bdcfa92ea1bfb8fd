<style>body { font: 14px/1.6 serif }</style>
<h3 align=center>IN THE CIRCUIT COURT FOR <cite>BENTON</cite> COUNTY</h3>
<table>
<tr><td><var class="name">ANNIKA SOLHEIM</var>,<br>Petitioner,<br>and<br><var class="name">TREVON J. BASS</var>,<br>Respondent.</td><td>Case No. <var class="other">25DR04417</var><br><br>PETITION TO MODIFY PARENTING TIME</td></tr>
</table>
<p>1. The parties are the parents of <var class="name">Linnea Bass</var>, born <var class="date">August 3, 2016</var>, and <var class="name">Otto Bass</var>, born <var class="date">2/19/2019</var>.</p>
<p>2. Since the General Judgment, Respondent has moved to <var class="address">4406 NW Elmwood Drive, Corvallis, Oregon 97330</var>, where he lives with <var class="name">Chiamaka Eze</var>.</p>
<p>3. <var class="name">Linnea</var>'s teacher, <var class="name">Paloma Reyes</var>, reports frequent absences. <var class="name">Bass</var> did not answer messages sent to <var class="email">tjbass81@example.com</var> or calls to <var class="phone">541-555-0133</var>.</p>
<p>4. Respondent earns $5,840.00 a month from his employer, <var class="name">Cascade Millwork LLC</var>. Child Support should be recalculated under the Guidelines.</p>
<p>Petitioner therefore asks the Court for a Supplemental Judgment and reasonable Attorney Fees.</p>
<p><var class="name">Ezekiel Thornquist</var>, <cite>OSB</cite> <var class="other">084417</var><br>Of Attorneys for Petitioner</p>
