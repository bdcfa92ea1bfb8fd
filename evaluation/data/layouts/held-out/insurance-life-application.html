<style>body { font: 12px/1.3 sans-serif } td { border: 1px solid } small { font-size: 9px }</style>
<h2>Change of Beneficiary</h2>
<table>
<tr><td><small>Life insured</small><var class="name">Evangeline Thibault</var></td><td><small>Contract</small><var class="account">UL 88 204 417</var></td><td><small>Face amount</small>$250,000.00</td></tr>
<tr><td><small>Primary</small><var class="name">Marc Thibault</var></td><td><small>Relation</small>Husband</td><td><small>Taxpayer number</small><var class="ssn">218-64-9903</var></td></tr>
<tr><td><small>Contingent</small><var class="name">Sky Whitehorse</var></td><td><small>Relation</small>Godchild</td><td><small>Residence</small><var class="address">90 Juniper Mesa, Taos, NM 87571</var></td></tr>
</table>
<p>This request revokes the earlier choice of <var class="name">Gaston Roy</var>. Assignee consent is on file for loan <var class="account">771-20418</var>. Proceeds are paid in one sum. Servicing agent <var class="name">Priscilla Oduya</var> saw the owner's license, <var class="other">T440-2918-7735</var>.</p>
