<style>body { font: 13px/1.4 sans-serif }</style>
<table>
<tr><td>Department of the Treasury<br>Internal Revenue Service</td><td>Notice CP2000<br>Tax Year 2023<br>Social Security number <var class="ssn">604-22-9187</var><br>AUR control number <var class="other">50028-1174</var></td></tr>
</table>
<p><var class="name">EMEKA</var> &amp; <var class="name">ROSE OBI</var><br><var class="address">2290 STEPHANIE RAPIDS APT 31</var><br><var class="address">NEW CARLTON TX 77002-4410</var></p>
<h4>Proposed Amount Due: $3,118.00</h4>
<p>The income reported to us by others does not match your Form 1040. If you agree, sign the Response Form. Both spouses must sign.</p>
<table>
<tr><td>Received From</td><td>Account Information</td><td>Shown on Return</td><td>Reported by Others</td></tr>
<tr><td><cite>Charles Schwab</cite></td><td><var class="account">8841-2076</var></td><td>0.00</td><td>9,412.55</td></tr>
<tr><td><cite>Ally Bank</cite></td><td><var class="account">2190443871</var></td><td>120.00</td><td>1,306.10</td></tr>
</table>
<p>We sent a copy of this notice to your representative, <var class="name">Lakshmi Venkataraman</var>. See Publication 5181 and Schedule D.</p>
