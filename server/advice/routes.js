export default async function adviceRoutes() {}
