<style>body { font: 13px/1.45 sans-serif }</style>
<table>
<tr><td><b>From</b></td><td><var class="name">Nakamura, Joelle</var> &lt;<var class="email">jnakamura@example.org</var>&gt;</td></tr>
<tr><td><b>To</b></td><td><var class="name">Bram Vandersloot</var>; <var class="name">Faith Okoro</var></td></tr>
<tr><td><b>Subject</b></td><td><var class="name">Lindgren</var> estate, open items</td></tr>
</table>
<p><var class="name">Bram</var>, <var class="name">Faith</var>,</p><p>I talked to <var class="name">Sunniva</var> this morning. She found her late father's passbook (no. <var class="account">30-118845-2</var>) and a deed for the cabin at <var class="address">18 Loon Call Way</var> <cite>in</cite> <var class="address">Ely</var>. <var class="name">Arvid</var> apparently never recorded it. His social is <var class="ssn">471 58 2206</var> if the bank asks.</p>
<p>Can one of you ring <var class="name">Dell Whitcombe</var> about the appraisal? Cell is <var class="phone">2185550149</var>. The Inventory is due next month, and Probate Court will not extend again. Funeral costs came to $9,340.00.</p><p>thanks,<br><var class="name">joelle</var></p>
<p>&gt; <var class="name">Faith Okoro</var> wrote:<br>&gt; The nephew, <var class="name">Per-Olof</var>, wants a copy of the Codicil sent to <var class="address">903 Summit Ave #12, St. Paul, MN 55105</var>.</p>
