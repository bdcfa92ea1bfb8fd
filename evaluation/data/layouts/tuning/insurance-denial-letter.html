<style>body { font: 13px/1.5 serif }</style>
<p><var class="name">Tatiana Wozniak</var><br><var class="address">3390 Gregory Shoals</var><br><var class="address">West Paulton, MI 48104</var></p>
<table>
<tr><td>Member</td><td>Identification</td><td>Plan Group</td><td>Reference</td></tr>
<tr><td><var class="name">Leo Wozniak</var></td><td><var class="account">XYH884201937</var></td><td><var class="account">007041</var></td><td><var class="account">2025-1187-44021</var></td></tr>
</table>
<p>We reviewed the request from <var class="name">Imran Chaudhry</var> (<var class="other">1932847560</var>) for Dupixent. Our Medical Director, <var class="name">Carol Winter</var>, found that Step Therapy has not been tried. The earlier approval, <var class="other">A0448172</var>, ended in June. <var class="name">Leo</var> may still use Eucrisa. Billed charges of $3,812.40 are not your responsibility. To appeal, write to Grievances and Appeals and quote <var class="account">2025-1187-44021</var>. <var class="name">Winter</var> is available for a Peer Review.</p>
