import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type RouteConfig,
  type ZodContentObject,
} from "@asteasolutions/zod-to-openapi";
import { z } from "zod";
import { getSuccessStatus, type Route } from "./route.ts";
import { errorSchema } from "./schemas.ts";

const binarySchema = z.string().meta({ format: "binary" });

function getRequestContent({ body, multipartParser }: Route): ZodContentObject | undefined {
  if (!multipartParser) return body && { "application/json": { schema: body } };
  const textFields = body instanceof z.ZodObject ? body.shape : {};
  return { "multipart/form-data": { schema: z.object({ file: binarySchema, ...textFields }) } };
}

function getResponseContent({ response, responseMediaType }: Route): ZodContentObject | undefined {
  if (responseMediaType) return { [responseMediaType]: { schema: binarySchema } };
  return response && { "application/json": { schema: response } };
}

function listSecuritySchemes({ access, authenticate }: Route): RouteConfig["security"] {
  if (access !== "public") return [{ accessToken: [] }];
  return authenticate ? [{ key: [] }] : [];
}

function toOperation(route: Route): RouteConfig {
  const requestContent = getRequestContent(route);
  return {
    method: route.method,
    path: route.path.replace(/:(\w+)/g, "{$1}"),
    summary: route.summary,
    description:
      route.access === "public" ? "Takes no access token." : `Roles: ${route.access.join(", ")}.`,
    security: listSecuritySchemes(route),
    request: {
      params: route.params as z.ZodObject | undefined,
      query: route.query as z.ZodObject | undefined,
      body: requestContent && { required: true, content: requestContent },
    },
    responses: {
      [getSuccessStatus(route)]: { description: "Success", content: getResponseContent(route) },
      default: { description: "Error", content: { "application/json": { schema: errorSchema } } },
    },
  };
}

export function createOpenApiDocument(routes: Route[]): object {
  const registry = new OpenAPIRegistry();
  registry.registerComponent("securitySchemes", "accessToken", { type: "http", scheme: "bearer" });
  registry.registerComponent("securitySchemes", "key", {
    type: "http",
    scheme: "bearer",
    description: "An ingest key, or BILLING_SECRET.",
  });
  for (const route of routes) registry.registerPath(toOperation(route));
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: "3.1.0",
    info: { title: "Pegboard API", version: "1.0.0" },
  });
}
