import { readdirSync, readFileSync } from "node:fs";
import { getSchema } from "@mrleebo/prisma-ast";
import { startTestApi } from "../../test/testApi.js";

const FOLDER = new URL("../../prisma/schema/", import.meta.url);
const SQL_TYPES = {
  String: "text",
  Int: "int4",
  BigInt: "int8",
  Float: "float8",
  Boolean: "bool",
  DateTime: "timestamp",
  Bytes: "bytea",
  Json: "jsonb",
};
const NATIVE_TYPES = { SmallInt: "int2", Integer: "int4", Real: "float4", DoublePrecision: "float8" };

const models = readdirSync(FOLDER)
  .flatMap((file) => getSchema(readFileSync(new URL(file, FOLDER), "utf8")).list)
  .filter(({ type }) => type === "model");

const isKey = ({ name, group }) => !group && ["id", "unique"].includes(name);

function describeModel({ name: table, properties }) {
  const fields = properties.filter(({ type, fieldType }) => type === "field" && SQL_TYPES[fieldType]);
  const columns = fields.map(({ name, fieldType, attributes = [], array, optional }) => {
    const native = attributes.find(({ group }) => group === "db")?.name;
    const type = native ? (NATIVE_TYPES[native] ?? native.toLowerCase()) : SQL_TYPES[fieldType];
    return `${table}.${name} ${array ? "_" : ""}${type}${optional ? "?" : ""}`;
  });
  const keys = [
    ...fields.filter(({ attributes }) => attributes?.some(isKey)).map(({ name }) => [name]),
    ...properties.filter((each) => each.type === "attribute" && isKey(each)).map(({ args }) => args[0].value.args),
  ];
  return [...columns, ...keys.map((names) => `${table} key ${names.toSorted().join()}`)];
}

test("Prisma's schema and the committed SQL have the same tables, columns, types and keys", async () => {
  const api = await startTestApi();
  const rows = await api.db.$queryRaw`
    SELECT table_name || '.' || column_name || ' ' || udt_name || CASE is_nullable WHEN 'YES' THEN '?' ELSE '' END AS line
    FROM information_schema.columns WHERE table_schema = 'public'
    UNION ALL
    SELECT c.relname || ' key ' || string_agg(a.attname, ',' ORDER BY a.attname)
    FROM pg_index i JOIN pg_class c ON c.oid = i.indrelid JOIN pg_attribute a ON a.attrelid = c.oid AND a.attnum = ANY(i.indkey)
    WHERE i.indisunique AND i.indpred IS NULL AND c.relnamespace = 'public'::regnamespace GROUP BY i.indexrelid, c.relname`;
  await api.close();

  const inSql = rows.map(({ line }) => line).filter((line) => !line.startsWith("_migrations"));
  expect(inSql.sort()).toEqual(models.flatMap(describeModel).sort());
});
