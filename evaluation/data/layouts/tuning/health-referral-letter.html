<style>body { font: 14px/1.4 serif }</style>
<p><cite>Lakeshore Neurology Associates</cite></p>
<p>Re: <var class="name">Wilhelmina Achterberg</var>, born <var class="date">March 9, 1951</var>, chart <var class="other">77-20418</var></p>
<p>Dear <var class="name">Sanjay</var>,</p>
<p>Thank you for sending this delightful retired teacher. <var class="name">Wilhelmina</var> came with her son <var class="name">Pieter</var>, who describes a resting tremor. Romberg test is normal and Babinski reflex is absent. The picture fits early Parkinson's disease rather than Lewy body dementia. I started Sinemet and stopped Reglan. Eliquis and Crestor continue. Our nurse, <var class="name">Precious Dlamini</var>, will telephone her on <var class="phone">231-555-0164</var> next week. Medicare <var class="account">1EG4-TE5-MK73</var> covers the scan.</p>
<p>With best wishes,<br><var class="name">Hye-jin Baek</var>, MD<br>Movement Disorders</p>
