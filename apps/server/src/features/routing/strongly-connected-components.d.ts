declare module 'strongly-connected-components' {
  export default function findStronglyConnectedComponents(adjacencyList: number[][]): { components: number[][] };
}
