/** A Jest transformer that empties a Lucide icon. No query can observe an icon, and each is a dozen SVG components. */
module.exports = {
  process: () => ({ code: 'module.exports = function Icon() { return null; };' }),
};
