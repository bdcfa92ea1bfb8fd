<style>body { font: 12px/1.4 sans-serif }</style>
<h2>Reference Laboratory Results</h2>
<table>
<tr><td><var class="other">TUCKER</var> <var class="name">LINDQVIST</var></td><td>Pet owner: <var class="name">Annika Lindqvist</var></td><td>Lab ID: <var class="other">4400918273</var></td></tr>
<tr><td>Canine, Cavalier King Charles Spaniel</td><td>Account <var class="other">88214</var></td><td>Attending: <var class="name">Moses Adeyemi</var></td></tr>
</table>
<table>
<tr><td>Test</td><td>Result</td><td>Range</td><td>Flag</td></tr>
<tr><td>Creatinine</td><td>2.4</td><td>0.5 - 1.5</td><td>High</td></tr>
<tr><td>Cortisol</td><td>0.8</td><td>2.0 - 6.0</td><td>Low</td></tr>
<tr><td>Heinz Bodies</td><td>None Seen</td><td></td><td></td></tr>
</table>
<p>Comment: Results suggest Addison's disease. Spoke to <var class="name">Annika</var>, who says <var class="other">Tucker</var> has been off his food since <var class="other">Olive</var>, their Boston Terrier, died. Begin Percorten and Prednisone, prescription <var class="other">771-4402</var>. Reviewed by <var class="name">Adeyemi</var>, DEA <var class="other">FA4471902</var>.</p>
