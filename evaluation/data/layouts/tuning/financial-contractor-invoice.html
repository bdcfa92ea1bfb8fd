<style>body { font: 14px/1.4 monospace }</style>
<h2><cite>Ironwood Heating and Air</cite></h2><p>WORK ORDER AND INVOICE <cite>20418</cite></p>
<table>
<tr><td>JOB SITE</td><td>BILLED PARTY</td></tr>
<tr><td><var class="address">1290 Old Quarry Spur</var><br><var class="address">Bellefonte, PA 16823</var></td><td><var class="name">Rasheeda Blackwood-Tan</var><br><var class="address">PO Box 882, Milesburg PA 16853</var><br><var class="email">rbtan@example.net</var></td></tr>
<tr><td>Tech on site: <var class="name">Cliff</var></td><td>Cust. acct <var class="account">88-40177</var></td></tr>
<tr><th>Labor and Parts</th><th>Qty</th><th>Extended</th></tr>
<tr><td>Blower Motor Assembly</td><td>1</td><td>412.00</td></tr>
<tr><td>Flame Sensor</td><td>1</td><td>38.50</td></tr>
<tr><td>Diagnostic Visit</td><td>2</td><td>190.00</td></tr>
<tr><td>Balance Due</td><td></td><td>640.50</td></tr>
</table>
<p>Met tenant <var class="name">Yusuf Demirci</var> at side door. Furnace short cycling. <var class="name">Rasheeda</var> approved the repair by text from <var class="phone">814 555 0192</var>. Deposit taken on Discover x<var class="account">6620</var>. Warranty covers parts for one year.</p>
