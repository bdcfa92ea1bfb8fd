<style>body { font: 12px/1.3 sans-serif } td { border: 1px solid } small { font-size: 9px }</style>
<h2>Employer's First Report of Injury</h2>
<table>
<tr><td><small>Injured worker</small><var class="name">Anselmo Quiroga</var></td><td><small>Carrier claim</small><var class="account">WC 4471 0928</var></td><td><small>Policy</small><var class="account">71-WEC-AB4410</var></td></tr>
<tr><td><small>When did it happen</small><var class="date">Oct 14, 2025</var></td><td><small>Where</small><var class="address">7340 Brandi Junctions</var></td><td><small>Body part</small>Left Shoulder</td></tr>
<tr><td><small>Treating physician</small><var class="name">Ruth Amsel</var></td><td><small>Provider identifier</small><var class="other">1740283916</var></td><td><small>Weekly wage</small>1,140.00</td></tr>
</table>
<p><var class="name">Quiroga</var> was unloading a Freightliner Cascadia when a pallet shifted. Foreman <var class="name">Buck Tanner</var> and a temp, <var class="name">Yaw Boateng</var>, lifted it off. Therapy was cleared under <var class="other">PA-5530981</var> for twelve visits. <var class="name">Tanner</var> notified <var class="name">Colleen</var> in Risk Management. Temporary Total Disability begins after the Waiting Period. The sheriff's number for the incident is <var class="other">25-118204</var>.</p>
