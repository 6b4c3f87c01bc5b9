export default async function assistanceRoutes() {}
