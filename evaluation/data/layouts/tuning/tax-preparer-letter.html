<style>body { font: 13px/1.5 serif }</style>
<p>Dear <var class="name">Ravindra</var> and <var class="name">Beth</var>:</p>
<p>Enclosed is your joint return. Your refund of $2,906.00 will be deposited to the account ending <var class="account">0417</var>. We claimed the Child Tax Credit for <var class="name">Anjali</var> (<var class="ssn">771-40-2286</var>) but not for <var class="name">Kiran</var>, who turned seventeen. <var class="name">Beth</var>'s studio, <var class="name">Marigold Pottery LLC</var> (<var class="other">88-3019274</var>), shows a profit on Schedule C. Payments to the sitter, <var class="name">Consuelo Ybarra</var>, appear on Form 2441. The rental at <var class="address">47 Lakeview Oval</var> was depreciated under the Modified Accelerated Cost Recovery System. Your Identity Protection PIN is <var class="other">418207</var>.</p>
<table>
<tr><td>Adjusted Gross Income</td><td>148,220.00</td></tr>
<tr><td>Total Tax</td><td>17,431.00</td></tr>
</table>
<p>Yours truly,<br><var class="name">Mordecai Flint</var>, EA</p>
