/** Returns all documents by path, including descendants of deleted documents. */
export async function readAllDocuments(parent) {
  const stored = {};
  for (const collection of await parent.listCollections()) {
    const readDocument = async (reference) => {
      const [snapshot, descendants] = await Promise.all([reference.get(), readAllDocuments(reference)]);
      Object.assign(stored, snapshot.exists && { [reference.path]: snapshot.data() }, descendants);
    };
    await Promise.all((await collection.listDocuments()).map(readDocument));
  }
  return stored;
}
