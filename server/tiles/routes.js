export default async function tilesRoutes() {}
