<style>body { font: 14px/1.5 serif }</style>
<h2>Three Day Notice to Pay Rent or Quit</h2>
<p>TO <var class="name">RAMIRO ESCALANTE</var>, <var class="name">DAWN PRUETT</var> and all others in possession of <var class="address">1840 Figueroa Walk, Unit 9, Fresno, California 93721</var>:</p>
<p>Take notice that rent of $2,950.00 is unpaid. Deliver it to the resident manager, <var class="name">Soo-ah Im</var>, at <var class="address">1838 Figueroa Walk</var>, or deposit it in account <var class="account">330981274</var>. Otherwise the owner, <var class="name">Vartan Hovsepian</var>, will begin an Unlawful Detainer action. Forfeiture of the lease is declared.</p>
<p>Proof of Service. I handed a copy to <var class="name">Escalante</var> and left another with his nephew <var class="name">Beto</var>. Telephone <var class="phone">559-555-0122</var>.<br><var class="name">Clint Archer</var>, Registered Process Server</p>
