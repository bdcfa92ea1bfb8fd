<style>body { font: 12px/1.4 serif }</style>
<h2>Imaging Report</h2>
<table>
<tr><td>Patient: <var class="name">Fennimore, Odalys</var></td><td>Record: <var class="other">8841-207</var></td><td>Birth: <var class="date">12 Jun 1979</var></td></tr>
<tr><td>Requested by: <var class="name">Tariq Mansour</var></td><td>Study: Right Knee</td><td>Accession: <var class="other">RX2504418</var></td></tr>
</table>
<p>Findings. Menisci are intact. Cartilage is thinned at the patella. There is a small Baker cyst. Marrow signal is normal. Hoffa fat pad shows mild edema.</p>
<p>Impression. Early chondromalacia. Discussed by telephone with <var class="name">Mansour</var> and with the patient's wife, <var class="name">Perpetua</var>. Technologist: <var class="name">Gus Lindell</var>. Charges total $1,180.00.</p>
