<style>body { font: 12px/1.3 sans-serif }</style>
<style>td { border: 1px solid } small { font-size: 9px }</style><h2>2025 W-2 and Earnings Summary</h2><p>Wage and Tax Statement. Employee Reference Copy</p>
<table>
<tr><td><small>d Control number</small><var class="other">004417 LOSA/K2P</var></td><td><small>b Employer's FED ID number</small><var class="other">95-4410276</var></td><td><small>a Employee's SSA number</small><var class="ssn">XXX-XX-7703</var></td></tr>
<tr><td><small>c Employer's name, address, and ZIP code</small><var class="name">BRIGHT WATER POOL CARE</var><br><var class="address">800 COMMERCE ROW</var><br><var class="address">TEMPE AZ 85281</var></td><td><small>e/f Employee's name, address, and ZIP code</small><var class="name">SUMMER R LOCKE</var><br><var class="address">2147 E CALLE BONITA</var><br><var class="address">MESA AZ 85203</var></td><td><small>13 Retirement plan</small>X</td></tr>
<tr><td><small>1 Wages, tips, other comp.</small>48211.60</td><td><small>2 Federal income tax withheld</small>4390.12</td><td><small>3 Social security wages</small>50611.60</td></tr>
<tr><td><small>4 Social security tax withheld</small>3137.92</td><td><small>5 Medicare wages and tips</small>50611.60</td><td><small>6 Medicare tax withheld</small>733.87</td></tr>
</table>
<p>Gross Pay was adjusted as follows to produce this statement for <var class="name">SUMMER LOCKE</var>. Less Deferred Compensation 2,400.00. Marital Status: Single.</p>
