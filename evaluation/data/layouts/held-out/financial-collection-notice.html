<style>body { font: 13px/1.4 sans-serif }</style>
<p><cite>Meridian Recovery Services</cite></p>
<table>
<tr><td>To: <var class="name">Lashonda Kirkpatrick</var><br><var class="address">6624 Alvarez Pines Apt. 210</var><br><var class="address">South Derekland, GA 30310</var></td><td>Reference <var class="account">7719-0428-66</var></td></tr>
</table>
<p>We are trying to collect a debt that you and <var class="name">Terrell Moss</var> owe on a store card numbered <var class="account">6035 3201 4487 1190</var>. We will use any information you give us to help collect the debt.</p>
<table>
<tr><td>Owed at charge off</td><td>2,234.56</td></tr>
<tr><td>Interest added</td><td>75.00</td></tr>
<tr><td>Credits received</td><td>50.00</td></tr>
</table>
<p>How can you dispute the debt? Call <var class="name">Bianca</var> at <var class="phone">(404) 555-0181</var> or write to <var class="email">disputes.bianca@example.com</var>. Your former roommate <var class="name">Xiu Ying Luo</var> gave us this address. Payments are accepted online.</p>
