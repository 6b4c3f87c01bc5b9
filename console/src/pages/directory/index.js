export default { name: "directory", strings: { en: {}, fr: {} }, pages: [] };
