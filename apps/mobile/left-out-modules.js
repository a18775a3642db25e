/**
 * jsPDF imports these to draw HTML, SVG and PNG, and our documents hold only text and JPEGs. fast-png would also stop
 * jsPDF from loading on a phone: it asks for a Latin-1 TextDecoder at once, and Hermes has only UTF-8.
 */
module.exports = /^(canvg|dompurify|fast-png|html2canvas)$/;
