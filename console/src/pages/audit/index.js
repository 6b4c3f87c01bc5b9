export default { name: "audit", strings: { en: {}, fr: {} }, pages: [] };
