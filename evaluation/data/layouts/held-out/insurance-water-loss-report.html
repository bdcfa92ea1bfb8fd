<style>body { font: 13px/1.4 serif }</style>
<h2>Property Inspection Summary</h2>
<p>Claim <var class="account">HO-25-118842</var> arose on <var class="date">February 3, 2025</var>, when a washer hose burst at <var class="address">2217 Wheeler Grove, Apt. 3</var>. The tenant, <var class="name">Ngoc Anh Bui</var>, shut the valve and phoned <var class="name">Harlan</var>, the owner's son. Plumber <var class="name">Stan Kowal</var> kept the hose. Flooring cupped in two rooms. Cabinets can be dried.</p>
<table>
<tr><td>Extraction and Drying</td><td>1,940.00</td></tr>
<tr><td>Oak Flooring</td><td>5,212.60</td></tr>
<tr><td>Baseboard and Paint</td><td>780.00</td></tr>
</table>
<p>Coverage applies under <var class="account">DP3 0041877</var>. The county shows the building on <var class="other">18-0442-117</var>. Recovery against the maker is possible. Prepared by <var class="name">Yolanda Birch</var>.</p>
