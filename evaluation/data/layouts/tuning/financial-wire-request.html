<style>body { font: 13px/1.3 serif } td { border: 1px solid } small { font-size: 9px }</style>
<h2>Outgoing Wire Transfer Request</h2>
<table>
<tr><td><small>Originator</small><var class="name">Philippa Stone</var></td><td><small>Debit account</small><var class="account">6610-2294-07</var></td><td><small>Callback number</small><var class="phone">(406) 555-0172</var></td></tr>
<tr><td><small>Street</small><var class="address">88 Hunter Spurs</var></td><td><small>City</small><var class="address">Great Falls</var></td><td><small>ZIP</small><var class="address">59401</var></td></tr>
<tr><td><small>Beneficiary</small><var class="name">Chukwudi Eze</var></td><td><small>Credit to</small><var class="account">88201937465</var></td><td><small>Receiving ABA</small><var class="account">071923909</var></td></tr>
<tr><td><small>Purpose</small>Down payment</td><td><small>Amount</small>$41,500.00</td><td><small>Identification shown</small><var class="other">W220-8173-4409</var></td></tr>
</table>
<p>For further credit to <var class="name">Maeve Drummond</var>, escrow file <var class="other">ES-204417</var>. The customer confirmed these instructions in person with <var class="name">Luz</var> at the branch. Second approval came from <var class="name">R. Achebe</var>. Wires are final once released.</p>
<table>
<tr><td><var class="name">Philippa Stone</var><br>Customer Signature</td><td><var class="name">Luz Quintanilla</var><br>Branch Officer</td></tr>
</table>
