export default { name: "customers", strings: { en: {}, fr: {} }, pages: [] };
