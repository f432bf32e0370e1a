export default function Unbuilt(): null {
  return null;
}
