<style>body { font: 12px/1.35 sans-serif }</style>
<h2><cite>Brightwater Pathology</cite> Final Report</h2>
<table>
<tr><td><b><var class="name">ABUBAKAR, HALIMA N</var></b><br>Born <var class="date">09-Dec-1971</var> Female<br><var class="phone">(313) 555-0126</var></td><td>Specimen <var class="other">WX418827K</var><br>Chart <var class="other">4471-0093</var><br>Fasting: Yes</td><td>Ordered by<br><var class="name">Leopold Finch</var>, <cite>DO</cite><br>Copy: <var class="name">S. Venkataraman</var></td></tr>
<tr><th>Test Name</th><th>In Range</th><th>Out of Range</th><th>Units</th></tr>
<tr><td>Thyroxine, Free</td><td>1.2</td><td></td><td><cite>ng/dL</cite></td></tr>
<tr><td>Ferritin</td><td></td><td>9 Low</td><td><cite>ng/mL</cite></td></tr>
<tr><td>Epstein Barr Antibody</td><td>Negative</td><td></td><td></td></tr>
<tr><td>Bence Jones Protein</td><td>Absent</td><td></td><td></td></tr>
<tr><td>Westergren Sedimentation Rate</td><td></td><td>41 High</td><td><cite>mm/h</cite></td></tr>
</table>
<p>Comment: Howell Jolly bodies are not seen. Pattern suggests iron deficiency; consider Venofer if Ferrex is not tolerated. Critical value phoned to <var class="name">Marisela</var> at the office and read back. Ms. <var class="name">Abubakar</var> asked that a copy go to <var class="address">16620 Fenkell St, Detroit, MI 48227</var>.</p><p>Verified: <var class="name">Oksana Hrytsenko</var>, Medical Director. Patient responsibility $42.18.</p>
