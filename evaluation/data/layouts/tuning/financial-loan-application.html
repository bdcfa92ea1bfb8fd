<style>body { font: 12px/1.3 sans-serif } td { border: 1px solid } small { font-size: 9px }</style>
<h2>Uniform Residential Loan Application</h2>
<table>
<tr><td><small>Name (First, Middle, Last, Suffix)</small><var class="name">Hunter Lee Fields III</var></td><td><small>Social Security Number</small><var class="ssn">529 18 7741</var></td><td><small>Date of Birth</small><var class="date">08/30/1988</var></td></tr>
<tr><td><small>Alternate Names</small><var class="name">Lee Fields</var></td><td><small>Marital Status</small>Unmarried</td><td><small>Citizenship</small>Permanent Resident</td></tr>
<tr><td><small>Current Address</small><var class="address">40921 Nguyen Causeway Unit 6</var><br><var class="address">Port Alisha, SC 29403</var></td><td><small>Housing</small>Rent</td><td><small>Monthly</small>1,850.00</td></tr>
<tr><td><small>Employer or Business Name</small><var class="name">Tidewater Marine Supply</var></td><td><small>Position or Title</small>Store Manager</td><td><small>Supervisor</small><var class="name">Bao Vu</var></td></tr>
</table>
<h4>Assets and Gifts</h4>
<table>
<tr><td>Account Type</td><td>Held With</td><td>Number</td><td>Cash Value</td></tr>
<tr><td>Money Market</td><td><cite>Palmetto Federal</cite></td><td><var class="account">44018827</var></td><td>18,300.00</td></tr>
<tr><td>Retirement</td><td><cite>Vanguard</cite></td><td><var class="account">7731-90412</var></td><td>61,044.19</td></tr>
</table>
<p>Gift funds of $10,000.00 come from the borrower's grandmother, <var class="name">Eudora Pruitt</var>, who lives at <var class="address">12 Mill Race, Camden, SC 29020</var>. <var class="name">Pruitt</var> expects no repayment.</p>
