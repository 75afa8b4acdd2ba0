declare module "saxen" {
  export class Parser {
    on(
      event: "openTag",
      listener: (
        tagName: string,
        getAttributes: () => Record<string, string>,
        decodeEntities: (text: string) => string,
      ) => void,
    ): this;
    parse(xml: string): void;
  }
}
