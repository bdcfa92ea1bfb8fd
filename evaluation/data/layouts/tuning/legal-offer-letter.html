<style>body { font: 13px/1.5 sans-serif }</style>
<p><cite>Northgate Robotics</cite></p>
<p><var class="name">Yevgenia Marchetti</var><br><var class="address">950 Castro Commons, Apt 12B</var><br><var class="address">Mountain View, CA 94041</var></p>
<p><var class="name">Yevgenia</var>, we are delighted to offer you the role of Staff Engineer, reporting to <var class="name">Olumide Chase</var>. Your Base Salary will be $184,000.00, and you will be eligible for the Equity Incentive Plan. Employment is At Will. As <var class="name">Olumide</var> mentioned, <var class="name">Paige</var> from People Operations will arrange your move, and her direct line is <var class="phone">+1 650 555 0117</var>. Your references, <var class="name">Hiroshi Endo</var> and Professor <var class="name">Grace Wanjiru</var>, spoke highly of you.</p>
<p>Warmly,<br><var class="name">Soren Vestergaard</var><br>Head of Talent</p>
