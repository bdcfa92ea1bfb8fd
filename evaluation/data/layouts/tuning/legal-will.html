<style>body { font: 14px/1.5 serif }</style>
<h2>Last Will and Testament of <var class="name">Augusta Wren</var></h2>
<p>I, <var class="name">Augusta Wren</var>, domiciled at <var class="address">3 Heron Neck, Wiscasset, Maine 04578</var>, declare this to be my Will. I am the widow of <var class="name">Lyle Wren</var>. My children are <var class="name">Robin</var>, <var class="name">Faith</var> and <var class="name">Desmond</var>.</p>
<p>First. My Personal Representative shall pay my Just Debts and funeral expenses. Second. My piano goes to <var class="name">Faith</var>, and my savings, held under number <var class="account">20-771904</var>, go in equal shares to <var class="name">Oksana Hrytsenko</var> and <var class="name">Jean-Luc Abara</var>. Should <var class="name">Abara</var> die before me, his share lapses. Third. I leave nothing to <var class="name">Desmond</var>, for reasons known to him.</p>
<p>Fourth. <var class="name">Robin</var> shall serve without bond. Failing that, I name my friend and neighbor <var class="name">Thaddeus van Rijn</var>.</p>
<table>
<tr><td><var class="name">Noor Siddiqui</var>, Witness<br><var class="address">77 Federal Street</var><br><var class="address">Bath, ME 04530</var></td><td><var class="name">Cole Baker</var>, Witness<br><var class="address">PO Box 19</var><br><var class="address">Alna, ME 04535</var></td></tr>
</table>
