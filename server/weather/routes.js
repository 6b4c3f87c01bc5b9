export default async function weatherRoutes() {}
